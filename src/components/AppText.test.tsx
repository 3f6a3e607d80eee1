import {render, screen} from '@testing-library/react-native';
import {AppText} from './AppText';

test('aria-live reaches the native text as accessibilityLiveRegion', () => {
  render(<AppText aria-live="polite">Saved</AppText>);

  expect(screen.getByText('Saved')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
