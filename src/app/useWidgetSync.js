import { useEffect } from "react";

import useTierLimits from "~/hooks/useTierLimits";
import { useServices } from "~/services/ServicesContext";
import { useRegistrationStore } from "~/stores/registration";
import useWidgetModel from "~/widgets/useWidgetModel";

const FREE_MODEL = { hasWidgets: false };

/** Redraws the widgets after each poll, and when their place or the tier changes. */
export default function useWidgetSync() {
  const { widgets } = useServices();
  const proModel = useWidgetModel();
  const model = useTierLimits().hasWidgets ? proModel : FREE_MODEL;
  const isSuspended = useRegistrationStore((state) => state.isSuspended);

  useEffect(() => {
    // After a failure, widgets keep their dated view until the next poll.
    if (!isSuspended) widgets.update(model).catch(() => {});
  }, [widgets, model, isSuspended]);
}
