import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { useOpenWebPage } from '../../../utils/useOpenWebPage.js';

const PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

export function LegalLinks() {
  const openWebPage = useOpenWebPage();
  return (
    <View style={styles.container}>
      <Text variant="caption" align="center">
        By continuing you accept the terms and the privacy policy.
      </Text>
      <Row gap="xs">
        {PAGES.map(({ label, path }) => (
          <Touchable key={path} role="link" style={styles.link} onPress={() => openWebPage(path)}>
            <Text variant="small" weight={600} color="accent">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginTop: spacing.xs },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
