import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { interactionStyles } from '@/components/ui/interactionStyles';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useScreenInsets } from '@/components/ui/useScreenInsets';
import { sizes } from '@/constants/theme';
import { OPERATOR_SECTIONS, SECTION_ICONS } from '@/features/operator/consoleSections';
import { SIDEBAR_WIDTH, useStyles } from '@/features/operator/operator.styles';
import type { OperatorSection } from '@/types/routes';

interface SidebarProps {
  selectedSection: string;
  onSelect: (section: OperatorSection) => void;
}

function Sidebar({ selectedSection, onSelect }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useScreenInsets();

  return (
    <ScrollView
      role="navigation"
      style={styles.sidebar}
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <ScreenHeader title={t('operator.appName')} />
      <View role="tablist" style={styles.sidebarItems}>
        {OPERATOR_SECTIONS.map((section) => {
          const isSelected = section === selectedSection;
          return (
            <Pressable
              key={section}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(section)}
              style={({ pressed }) => [
                styles.sidebarItem,
                isSelected && styles.selectedSidebarItem,
                pressed && interactionStyles.pressed,
              ]}
            >
              <Icon name={SECTION_ICONS[section]} tone={isSelected ? 'accent' : 'muted'} />
              <Text variant="bodyStrong" tone={isSelected ? 'accent' : 'neutral'} style={layoutStyles.fill}>
                {t(`operator.sections.${section}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

/** Adds a sidebar when the available width fits one beside the content column. */
export function ConsoleLayout({
  children,
  ...sidebarProps
}: SidebarProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(windowWidth);
  const isWide = availableWidth >= SIDEBAR_WIDTH + sizes.contentMaxWidth;

  return (
    <View style={styles.layout} onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
      {isWide && <Sidebar {...sidebarProps} />}
      <View style={[layoutStyles.fill, isWide && styles.wideContent]}>{children}</View>
    </View>
  );
}
