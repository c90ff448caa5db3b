import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  Icon,
  PressableScale,
  Skeleton,
  SkeletonGroup,
  Tag,
  Text,
  triggerHaptic,
  useLayoutMode,
} from '../../components';
import type {PackOffer} from '../../features/credits/packOffers';
import {createThemedStyles, radii, spacing} from '../../theme';

const SKELETON_ROWS = [0, 1, 2];

type PackListProps = {
  offers: PackOffer[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (packId: string) => void;
};

export function PackList({
  offers,
  selectedId,
  disabled,
  onSelect,
}: PackListProps) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={t('credits.packs.label')}
      style={styles.list}>
      {offers.map(offer => (
        <PackOption
          key={offer.id}
          offer={offer}
          isSelected={offer.id === selectedId}
          disabled={disabled}
          onPress={() => {
            triggerHaptic('selection');
            onSelect(offer.id);
          }}
        />
      ))}
    </View>
  );
}

type PackOptionProps = {
  offer: PackOffer;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
};

function PackOption({offer, isSelected, disabled, onPress}: PackOptionProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isStacked} = useLayoutMode();
  const title = t('common.credits', {count: offer.credits});
  const pricePerTrack = t('credits.packs.pricePerTrack', {
    price: offer.displayPricePerCredit,
  });
  const tagLabel = offer.isBestValue ? t('credits.packs.bestValue') : null;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, offer.displayPrice, pricePerTrack, tagLabel]
        .filter(Boolean)
        .join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.backdrop}>
      <Card
        tone={isSelected ? 'accent' : undefined}
        style={[
          styles.option,
          isSelected && styles.selectedOption,
          disabled && !isSelected && styles.disabledOption,
        ]}>
        <Icon
          name={isSelected ? 'check-circle' : 'radiobox-blank'}
          size={22}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
        <View style={styles.description}>
          <View style={styles.titleRow}>
            <Text variant="heading">{title}</Text>
            {tagLabel && <Tag label={tagLabel} tone="credit" />}
          </View>
          {isStacked && <Text variant="heading">{offer.displayPrice}</Text>}
          <Text variant="caption" color="textSecondary">
            {pricePerTrack}
          </Text>
        </View>
        {!isStacked && (
          <Text variant="heading" align="right" style={styles.price}>
            {offer.displayPrice}
          </Text>
        )}
      </Card>
    </PressableScale>
  );
}

export function PackListSkeleton() {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.list}>
      {SKELETON_ROWS.map(index => (
        <Card key={index} style={styles.option}>
          <Skeleton width={22} height={22} radius={radii.pill} />
          <View style={[styles.description, styles.skeletonDescription]}>
            <Skeleton width={96} height={16} />
            <Skeleton width={72} height={11} />
          </View>
          <Skeleton width={52} height={16} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  list: {gap: 10},
  // Keeps the screen's gradient from showing through the selected card's tint.
  backdrop: {borderRadius: radii.card, backgroundColor: colors.surface},
  option: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selectedOption: {borderColor: colors.accentText},
  disabledOption: {opacity: 0.55},
  description: {flex: 1},
  skeletonDescription: {gap: spacing.sm},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: {maxWidth: '45%'},
}));
