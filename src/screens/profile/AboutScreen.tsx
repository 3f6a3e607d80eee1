import Constants from 'expo-constants';
import {Image} from 'expo-image';
import {openBrowserAsync} from 'expo-web-browser';
import {StyleSheet, View} from 'react-native';
import logo from '../../assets/brand/logo.png';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {Wordmark} from '../../components/Wordmark';
import {showErrorToast} from '../../services/toast';
import {spacing} from '../../styles/theme';

const CREDITS = [
  {
    title: 'Google Maps',
    subtitle: 'Base maps and satellite imagery',
    url: 'https://www.google.com/help/terms_maps/',
  },
  {
    title: 'GeoNames',
    subtitle: 'Place names, under CC BY 4.0',
    url: 'https://www.geonames.org/',
  },
  {
    title: 'Material Icons',
    subtitle: 'Icons, under the Apache License 2.0',
    url: 'https://fonts.google.com/icons',
  },
  {
    title: 'EB Garamond',
    subtitle: 'Typeface, under the SIL Open Font License',
    url: 'https://fonts.google.com/specimen/EB+Garamond',
  },
];

export function AboutScreen() {
  return (
    <ScrollScreen header={<DetailHeader title="About" />}>
      <View style={styles.brand}>
        <Image source={logo} style={styles.logo} />
        <Wordmark fontSize={36} />
        <AppText color="textSecondary">
          Version {Constants.expoConfig?.version}
        </AppText>
      </View>
      <RowGroup title="Credits">
        {CREDITS.map(({url, ...texts}) => (
          <ListRow
            key={url}
            role="link"
            {...texts}
            hasChevron={false}
            trailing={
              <Icon name="open-in-new" size={20} color="textSecondary" />
            }
            onPress={() => openBrowserAsync(url).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', paddingVertical: spacing.lg},
  logo: {width: 68, height: 68, marginBottom: spacing.md},
});
