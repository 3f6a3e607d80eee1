// Rasterises the map symbols into src/assets/map. Run: npx tsx dev/mapSymbols/generate.ts
import {chromium} from '@playwright/test';
import {drawSymbol, MAP_SYMBOLS} from './drawSymbol';

const OUTPUT_DIRECTORY = 'src/assets/map';

async function generateSymbols(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
  });
  for (const scale of [1, 2, 3]) {
    const page = await browser.newPage({deviceScaleFactor: scale});
    const suffix = scale === 1 ? '' : `@${scale}x`;
    for (const symbol of MAP_SYMBOLS) {
      await page.setContent(drawSymbol(symbol).svg);
      await page.locator('svg').screenshot({
        path: `${OUTPUT_DIRECTORY}/${symbol}${suffix}.png`,
        omitBackground: true,
      });
    }
  }
  await browser.close();
}

generateSymbols();
