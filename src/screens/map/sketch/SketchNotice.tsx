import {AppText} from '../../../components/AppText';
import {Banner, ErrorBanner} from '../../../components/Banner';
import {useSketchState} from '../../../hooks/useSketch';
import type {Sketch} from '../../../store/sketchStore';
import {BAR_MAX_FONT_SCALE} from '../../../styles/theme';

const HINTS: Record<Sketch['tool'], string> = {
  place: 'Move the map until the crosshair is on the spot.',
  draw: 'Move the map to put the crosshair on each corner.',
  walk: 'Start at a corner and walk around the edge.',
  adjust: 'Put the crosshair on a corner to move or remove it.',
};
const HELD_VERTEX_HINT = 'Put the crosshair where this corner should move to.';

interface SketchNoticeProps {
  tool: Sketch['tool'];
  /** Why the last save failed, or null. */
  error: Error | null;
  onRetry(): void;
}

/** Says why the shape is not saved, or else what to do next. */
export function SketchNotice({tool, error, onRetry}: SketchNoticeProps) {
  const hasCrossing = useSketchState(state => state.crossing !== null);
  const isHolding = useSketchState(state => state.heldVertex !== null);
  if (hasCrossing) {
    return (
      <Banner
        icon="error-outline"
        tone="error"
        message="The outline crosses itself at the pin. Move or remove a corner next to it."
      />
    );
  }
  if (error) {
    return <ErrorBanner error={error} onRetry={onRetry} />;
  }
  return (
    <AppText
      variant="label"
      color="textSecondary"
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
      {isHolding ? HELD_VERTEX_HINT : HINTS[tool]}
    </AppText>
  );
}
