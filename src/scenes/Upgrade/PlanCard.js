import { View } from "react-native";

import Caption from "~/components/Caption";
import Skeleton from "~/components/Skeleton";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

/** Without `displayPrice`, it shows a skeleton in the price's place. */
export default function PlanCard({
  period,
  displayPrice,
  savingPercent,
  isSelected,
  ...props
}) {
  const styles = useStyles();
  const title = t(`upgrade.plans.${period}.title`);
  const periodText = t(`upgrade.plans.${period}.period`);
  const saving =
    savingPercent > 0 && t("upgrade.plans.saving", { percent: savingPercent });
  const spokenPrice = displayPrice && `${displayPrice} ${periodText}`;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, spokenPrice, saving].filter(Boolean).join(", ")}
      style={[styles.card, isSelected && styles.selectedCard]}
      {...props}
    >
      <Text variant="titleSmall">{title}</Text>
      <View style={styles.price}>
        {displayPrice ? (
          <Text variant="headlineMedium">{displayPrice}</Text>
        ) : (
          <Skeleton width={72} height={20} />
        )}
      </View>
      <Caption>{periodText}</Caption>
      {saving && (
        <View style={styles.badge}>
          <Text
            variant="labelSmall"
            color="onPrimary"
            maxFontSizeMultiplier={1.5}
          >
            {saving}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    // A long price or large text widens the card, and the row then wraps.
    minWidth: "45%",
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  price: { minHeight: 28, justifyContent: "center" },
  badge: {
    position: "absolute",
    top: -11,
    right: 14,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 14,
    backgroundColor: colors.primary,
  },
}));
