import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {expo as appConfig} from '../../../app.json';
import type {Me} from '../../api/types';
import {
  AnnouncedBanner,
  Card,
  Divider,
  Icon,
  type IconName,
  PressableScale,
  Text,
} from '../../components';
import {useServices} from '../../services/context';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {type ColorName, spacing} from '../../theme';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {LogOutSheet} from './LogOutSheet';

export function AccountSection({me}: {me: Me | undefined}) {
  const {t} = useTranslation();
  const {apiUrl, authBrowser} = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const [openSheet, setOpenSheet] = useState<'logOut' | 'delete' | null>(null);
  const [hasPrivacyError, setHasPrivacyError] = useState(false);

  function openPrivacyPage(): void {
    setHasPrivacyError(false);
    authBrowser
      .openPage(`${apiUrl}/privacy`)
      .catch(() => setHasPrivacyError(true));
  }

  return (
    <View style={styles.section}>
      {hasPrivacyError && (
        <AnnouncedBanner tone="danger" title={t('profile.privacyFailed')} />
      )}
      <Card style={styles.card}>
        <ActionRow
          isLink
          icon="shield-lock-outline"
          label={t('profile.privacy')}
          onPress={openPrivacyPage}
        />
        <Divider />
        <ActionRow
          icon="logout"
          label={t('profile.logOut.label')}
          onPress={() => setOpenSheet('logOut')}
        />
        <Divider />
        <ActionRow
          icon="trash-can-outline"
          label={t('profile.deletion.label')}
          color="danger"
          disabled={isOffline}
          onPress={() => setOpenSheet('delete')}
        />
      </Card>
      <View style={styles.about}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('profile.version', {version: appConfig.version})}
        </Text>
        <Text
          variant="caption"
          weight="medium"
          color="textMuted"
          align="center">
          {t('profile.attribution')}
        </Text>
      </View>
      <LogOutSheet
        visible={openSheet === 'logOut'}
        venueName={isOffline ? undefined : me?.checkIn?.venueName}
        onDismiss={() => setOpenSheet(null)}
      />
      <DeleteAccountSheet
        visible={openSheet === 'delete'}
        creditBalance={me?.creditBalance}
        onDismiss={() => setOpenSheet(null)}
      />
    </View>
  );
}

type ActionRowProps = {
  icon: IconName;
  label: string;
  color?: ColorName;
  isLink?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

function ActionRow({
  icon,
  label,
  color = 'text',
  isLink = false,
  disabled = false,
  onPress,
}: ActionRowProps) {
  const contentColor = disabled ? 'textMuted' : color;

  return (
    <PressableScale
      role={isLink ? 'link' : 'button'}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}>
      <Icon name={icon} size={22} color={contentColor} />
      <Text variant="item" color={contentColor} style={styles.label}>
        {label}
      </Text>
      {isLink && <Icon name="open-in-new" size={18} color="textMuted" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.lg, marginTop: spacing.sm},
  card: {paddingVertical: 0},
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: {flex: 1},
  about: {gap: 2},
});
