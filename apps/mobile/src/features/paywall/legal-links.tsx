import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { Touchable } from '../../ui/touchable';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { legalUrls, linkOpener } = useServices();
  const openPage = useAction((url: string) => linkOpener.openUrl(url), t('paywall.linkFailed'));
  return (
    <Row style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openPage.run(legalUrls[page])}
          style={styles.link}
        >
          <Text variant="caption" color="accent" style={styles.linkLabel}>
            {t(`paywall.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 0 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
  },
  linkLabel: { textDecorationLine: 'underline' },
});
