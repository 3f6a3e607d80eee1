import {WORDMARK_FONT_FAMILY} from '../styles/theme';
import {AppText} from './AppText';

export function Wordmark({fontSize}: {fontSize: number}) {
  return (
    <AppText
      color="primary"
      allowFontScaling={false}
      style={{
        fontFamily: WORDMARK_FONT_FAMILY,
        fontWeight: 'normal',
        fontSize,
        lineHeight: fontSize * 1.25,
      }}>
      Hedgerow
    </AppText>
  );
}
