import type { VideoSample } from 'mediabunny';
import type { Rect } from '../../../types/geometry';
import type { Picture } from '../../../types/media';
import { resamplePicture, type Plane, type StoredFrame } from '../resamplePicture';

/** Captures the chroma subsampling and the bit depth of WebCodecs' planar formats. */
const PLANAR = /^I(420|422|444)A?(?:P(\d+))?$/;

export interface CopiedFrame extends StoredFrame {
  /** The three planes hold red, green and blue. */
  isRgb: boolean;
  /** For the next copy to reuse. */
  buffer: ArrayBuffer;
}

function toVideoRange(bits: number, fullRange: boolean) {
  const scale = 1 / 2 ** (bits - 8);
  const [luma, chroma] = fullRange ? [219 / 255, 224 / 255] : [1, 1];
  return {
    lumaLevels: { gain: scale * luma, bias: fullRange ? 16 : 0 },
    chromaLevels: { gain: scale * chroma, bias: 128 * (1 - chroma) },
  };
}

/** Copies a frame in its own YUV layout, which is several times faster than drawing it. */
export async function copyFrame(sample: VideoSample, spare?: ArrayBuffer): Promise<CopiedFrame> {
  const planar = PLANAR.exec(sample.format ?? '');
  const isRgb = !planar && sample.format !== 'NV12';
  const [, subsampling = '420', bits = '8'] = planar ?? [];
  const frame = sample.toVideoFrame();
  try {
    const options: VideoFrameCopyToOptions = isRgb ? { format: 'RGBX' } : {};
    const size = frame.allocationSize(options);
    const buffer = spare?.byteLength === size ? spare : new ArrayBuffer(size);
    const layout = await frame.copyTo(buffer, options);
    const data = bits === '8' ? new Uint8Array(buffer) : new Uint16Array(buffer);
    const { width, height } = sample.visibleRect;

    const plane = (component: number): Plane => {
      const index = Math.min(component, layout.length - 1);
      const halved = !isRgb && component > 0;
      return {
        data,
        offset: layout[index].offset / data.BYTES_PER_ELEMENT + component - index,
        rowStride: layout[index].stride / data.BYTES_PER_ELEMENT,
        pixelStride: isRgb ? 4 : halved && !planar ? 2 : 1,
        width: halved && subsampling !== '444' ? Math.ceil(width / 2) : width,
        height: halved && subsampling === '420' ? Math.ceil(height / 2) : height,
      };
    };
    return {
      y: plane(0),
      u: plane(1),
      v: plane(2),
      orientation: { rotation: sample.rotation, mirrored: sample.flip },
      ...(!isRgb && toVideoRange(Number(bits), sample.colorSpace.fullRange === true)),
      isRgb,
      buffer,
    };
  } finally {
    frame.close();
  }
}

export function framePixels(frame: CopiedFrame, rect: Rect, w: number, h: number): Picture {
  const picture = resamplePicture(frame, rect, w, h);
  if (!frame.isRgb) return picture;
  const { y, u, v } = picture;
  for (let i = 0; i < y.length; i++) {
    // BT.709 in video range, with a half added for rounding.
    const [red, green, blue] = [y[i], u[i], v[i]];
    y[i] = 16.5 + 0.1826 * red + 0.6142 * green + 0.062 * blue;
    u[i] = 128.5 - 0.1006 * red - 0.3386 * green + 0.4392 * blue;
    v[i] = 128.5 + 0.4392 * red - 0.3989 * green - 0.0403 * blue;
  }
  return picture;
}
