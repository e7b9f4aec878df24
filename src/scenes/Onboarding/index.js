import { useState } from "react";

import Button from "~/components/Button";
import Screen from "~/components/Screen";
import { t } from "~/i18n";
import { useServices } from "~/services/ServicesContext";
import { updateSettings } from "~/stores/settings";

import StepContent from "./StepContent";
import StepIndicator from "./StepIndicator";
import STEPS from "./steps";

export default function Onboarding() {
  const services = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];

  function finishStep() {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else updateSettings({ onboarded: true });
  }

  async function handleAction() {
    await step.requestPermission?.(services);
    finishStep();
  }

  const footer = (
    <>
      <StepIndicator stepIndex={stepIndex} />
      <Button
        label={t(`onboarding.${step.name}.action`)}
        onPress={handleAction}
      />
      {step.requestPermission && (
        <Button mode="text" label={t("onboarding.skip")} onPress={finishStep} />
      )}
    </>
  );

  return (
    <Screen key={step.name} footer={footer}>
      <StepContent step={step} />
    </Screen>
  );
}
