/**
 * Runs in the page. Scales all app text as a phone's text size setting does,
 * and returns the function that undoes it. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React.
 */
export function scalePageText(systemScale) {
  function findScaleLimit(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    if (!fiberKey) {
      return 1;
    }
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) {
        return 1;
      }
      if (props.maxFontSizeMultiplier) {
        return props.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const texts = [
    ...document.querySelectorAll(
      '[dir=auto], [dir=auto] span, input, textarea',
    ),
  ];
  const changes = texts.map(element => {
    const scale = Math.min(systemScale, findScaleLimit(element));
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scaleLength = length =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    return {
      element,
      scaled: {
        fontSize: scaleLength(fontSize),
        lineHeight: scaleLength(lineHeight),
      },
      original: {
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      },
    };
  });
  changes.forEach(({element, scaled}) => Object.assign(element.style, scaled));
  return () =>
    changes.forEach(({element, original}) =>
      Object.assign(element.style, original),
    );
}
