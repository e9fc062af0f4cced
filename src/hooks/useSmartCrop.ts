import { useEffect, useState } from 'react';
import { WHOLE_FRAME } from '../analysis/geometry';
import { writeSmartCrop } from '../services/database/videos';
import { smartCrops } from '../stores/analyses';
import type { SmartCrop } from '../types/framing';
import type { VideoRef } from '../types/media';

const UNCROPPED: SmartCrop = { picture: WHOLE_FRAME, action: WHOLE_FRAME };

/** Null until it is ready. A clip that cannot be analysed is shown whole. */
export function useSmartCrop(video: VideoRef): SmartCrop | null {
  const [crop, setCrop] = useState<SmartCrop | null>(null);
  useEffect(() => {
    let current = true;
    smartCrops.result(video).then(
      found => {
        if (current) setCrop(found);
        // If the cache cannot be written, the crop is found again next time.
        writeSmartCrop(video.assetId, found).catch(() => undefined);
      },
      () => current && setCrop(UNCROPPED),
    );
    return () => void (current = false);
  }, [video]);
  return crop;
}
