import { getPlaylistSearchUrls, type MoodScore } from '@mood-habit-journal/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { PlaylistArtwork } from './playlist-artwork';

export function PlaylistSuggestion({ score }: { score: MoodScore }): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { appUrl, webUrl } = getPlaylistSearchUrls(score);
  const openSearch = useAction(
    () => linkOpener.openUrl(appUrl).catch(() => linkOpener.openUrl(webUrl)),
    t('music.openFailed'),
  );
  return (
    <ScrollScreen
      footer={<Button icon={ExternalLink} label={t('music.open')} onPress={openSearch.run} />}
    >
      <Card onPress={openSearch.run} style={styles.card}>
        <PlaylistArtwork score={score} />
        <Column gap="xs">
          <Text variant="caption" color="textSecondary" align="center">
            {t('music.todayMood', { mood: t(`mood.score.${score}`) })}
          </Text>
          <Text variant="title" align="center">
            {t(`music.name.${score}`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`music.description.${score}`)}
          </Text>
        </Column>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('music.privacyNote')}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
});
