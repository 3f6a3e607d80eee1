import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {LatLng} from '../types/geometry';
import type {NewSpotTarget, PostTarget} from '../types/post';
import {canEditPoint} from '../utils/pointRules';
import {MAX_ACCURACY_M} from '../utils/tracking/sampler';
import {useAccount} from './useAccount';
import {useCurrentLocation} from './useCurrentLocation';
import {useMapActions} from './useMap';
import {useAreasAt, useOwner, usePoint, usePointSyncStatus} from './usePoints';
import {useWatchedPosition} from './useWatchedPosition';

/** The choice of a post's target: an editable point, or a new spot and its optional share. */
export function usePostTarget(
  target: PostTarget | null,
  onChange: (target: PostTarget) => void,
) {
  const account = useAccount();
  const {isLoaded} = usePointSyncStatus();
  const {requestFix} = useCurrentLocation();
  const {getMapCenter} = useMapActions();
  const [mapCenter] = useState(getMapCenter);
  const [isLocating, setIsLocating] = useState(false);
  const choiceCount = useRef(0);

  const point = usePoint(target?.type === 'point' ? target.pointId : null);
  const newSpot = target?.type === 'newSpot' ? target : null;
  const spotAreas = useAreasAt(newSpot?.position ?? null);
  const areaOwner = useOwner(
    spotAreas.find(area => area.ownerId !== account.id)?.ownerId,
  );

  const {fix} = useWatchedPosition({isEnabled: !target && !isLocating});
  const accurateFix = fix && fix.accuracyM <= MAX_ACCURACY_M ? fix : null;
  const currentArea = useAreasAt(accurateFix).find(area =>
    canEditPoint(area.role),
  );
  const preselectArea = useEffectEvent(choosePoint);
  useEffect(() => {
    if (!target && currentArea) {
      preselectArea(currentArea.id);
    }
  }, [target, currentArea]);

  function chooseTarget(newTarget: PostTarget): void {
    choiceCount.current += 1;
    setIsLocating(false);
    onChange(newTarget);
  }

  function choosePoint(pointId: string): void {
    chooseTarget({type: 'point', pointId});
  }

  function chooseNewSpot(source: NewSpotTarget['source'], {lat, lng}: LatLng) {
    chooseTarget({
      type: 'newSpot',
      source,
      position: {lat, lng},
      shareWithUserId: null,
    });
  }

  /** A choice that the user makes while the fix is awaited wins over it. */
  async function chooseCurrentLocation(): Promise<void> {
    const choiceNumber = ++choiceCount.current;
    setIsLocating(true);
    const newFix = await requestFix();
    if (choiceNumber === choiceCount.current) {
      setIsLocating(false);
      if (newFix) {
        chooseNewSpot('location', newFix);
      }
    }
  }

  const isPointUsable = point !== undefined && canEditPoint(point.role);
  const isSpotShared =
    areaOwner !== undefined && newSpot?.shareWithUserId === areaOwner.id;
  return {
    point: isPointUsable ? point : undefined,
    /** True when the chosen point was deleted, unshared or made read-only. */
    isPointLost: target?.type === 'point' && isLoaded && !isPointUsable,
    newSpot,
    spotArea: spotAreas[0],
    /** The owner of the smallest area of another user that contains the new spot. */
    areaOwner,
    isSpotShared,
    mapCenter,
    isLocating,
    choosePoint,
    chooseCurrentLocation,
    /** A draft keeps the centre that it was made at. */
    chooseMapCenter() {
      const position =
        newSpot?.source === 'mapCenter' ? newSpot.position : mapCenter;
      if (position) {
        chooseNewSpot('mapCenter', position);
      }
    },
    setSpotShared: (isShared: boolean) =>
      newSpot &&
      onChange({
        ...newSpot,
        shareWithUserId: isShared && areaOwner ? areaOwner.id : null,
      }),
  };
}

export type PostTargetChoice = ReturnType<typeof usePostTarget>;
