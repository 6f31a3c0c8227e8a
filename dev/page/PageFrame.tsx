import { Badge, Button, ColorsContext, Line, radius, space, Text } from '@shopbell/design';
import { darkColors, lightColors } from '@shopbell/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, useColorScheme } from 'react-native';

import { choose, useChoices } from './choices';
import { HEADER_HEIGHT, useLayout } from './useLayout';

interface PageFrameProps {
  children: ReactNode;
}

export function PageFrame({ children }: PageFrameProps): ReactElement {
  const { hasSecondPhone } = useChoices();
  const { pageWidth } = useLayout();
  return (
    <ColorsContext value={useColorScheme() === 'light' ? lightColors : darkColors}>
      <ScrollView contentContainerStyle={[styles.page, { maxWidth: pageWidth }]}>
        <Line role="banner" wraps style={styles.header}>
          <Line>
            <Image aria-hidden source={{ uri: '/app/icon.svg' }} style={styles.mark} />
            <Text role="heading" aria-level={1} variant="title">
              Shopbell
            </Text>
            <Badge label="Playground" />
          </Line>
          <Line wraps>
            <Button
              compact
              kind="outlined"
              icon={hasSecondPhone ? 'x' : 'smartphone'}
              label={hasSecondPhone ? 'Close the second phone' : 'Open a second phone'}
              onPress={() => choose({ hasSecondPhone: !hasSecondPhone })}
            />
            <Button
              compact
              kind="outlined"
              icon="external-link"
              label="Open the app alone"
              onPress={() => window.open('/app/', '_blank', 'noopener')}
            />
          </Line>
        </Line>
        {children}
      </ScrollView>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: 'center', padding: space.lg, paddingTop: 0, width: '100%' },
  header: { justifyContent: 'space-between', minHeight: HEADER_HEIGHT, paddingVertical: space.sm },
  mark: { borderRadius: radius.input, height: 40, width: 40 },
});
