import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import licences from '../assets/licences.json';
import { AppText } from '../components/AppText';
import { CardSegment } from '../components/CardSegment';
import { DisclosureRow } from '../components/DisclosureRow';
import { BarScreen, BottomInset } from '../components/ScreenLayout';
import { TopBar } from '../components/TopBar';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';

// Licence files are wrapped at about 80 columns, wider than a phone.
const unwrapLines = text => text.replace(/(\S) *\n *(?=\S)/g, '$1 ');

export const LicencesScreen = ({ navigation }) => {
  const [expandedName, setExpandedName] = useState(null);

  const renderLicence = ({ item, index }) => {
    const isExpanded = item.name === expandedName;
    const isLast = index === licences.length - 1;
    return (
      <View style={CONTENT_COLUMN}>
        <CardSegment isFirst={index === 0} isLast={isLast} hasDivider={!isLast}>
          <DisclosureRow
            title={item.name}
            detail={item.licence}
            isExpanded={isExpanded}
            onToggle={() => setExpandedName(isExpanded ? null : item.name)}
          />
          {isExpanded && (
            <AppText variant="caption" color="textMuted" style={styles.text}>
              {unwrapLines(item.text)}
            </AppText>
          )}
        </CardSegment>
      </View>
    );
  };

  return (
    <BarScreen>
      <TopBar title="Licences" onBack={navigation.goBack} />
      <FlashList
        data={licences}
        renderItem={renderLicence}
        keyExtractor={item => item.name}
        contentContainerStyle={styles.content}
        ListFooterComponent={BottomInset}
      />
    </BarScreen>
  );
};

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
