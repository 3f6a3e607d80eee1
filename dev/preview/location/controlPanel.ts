import {parseGpxFixes} from './gpx';
import {
  LOCATION_MODES,
  type LocationMode,
  type PreviewLocation,
} from './PreviewLocation';

const PANEL_STYLE = `position: fixed; top: 0; left: 0; z-index: 10000; padding: 2px 8px;
  font: 12px/24px sans-serif; color: white; background: rgba(0, 0, 0, 0.7)`;

/** Adds the "GPS" panel that sets the location mode and replays a walk or a GPX file. */
export function mountControlPanel(location: PreviewLocation): void {
  const panel = document.createElement('details');
  panel.style.cssText = PANEL_STYLE;
  panel.innerHTML = `<summary>GPS</summary>
    <label>Mode <select></select></label>
    <button>Walk 500 m</button><br>
    <label>Replay GPX <input type="file" accept=".gpx"></label>`;

  const select = panel.querySelector('select')!;
  select.append(...LOCATION_MODES.map(mode => new Option(mode)));
  select.value = location.mode;
  select.onchange = () => location.setMode(select.value as LocationMode);

  panel.querySelector('button')!.onclick = () =>
    location.startWalk({
      distanceM: 500,
      speedMPerSec: 3,
      bearing: Math.random() * 360,
      meander: 50,
    });

  const input = panel.querySelector('input')!;
  input.onchange = async () => {
    const file = input.files?.[0];
    if (file) {
      location.replayFixes(parseGpxFixes(await file.text()));
    }
  };

  document.body.append(panel);
}
