import { RecordingError } from './recordingError';
import { PREVIEW_ASPECT, type LiveCamera, type PreviewShape } from './types';

/** Long enough for a browser to have read a download. */
const KEEP_DOWNLOAD_MS = 60_000;

export function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'user', width: 1280, height: 720 },
    // Echo cancellation would remove the music, by which a take is lined up with its reference.
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

export function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** Gives the canvas the shape, at about the camera's resolution and in the even sizes that encoders need. */
export function fitCanvas(
  canvas: HTMLCanvasElement,
  video: HTMLVideoElement,
  shape: PreviewShape,
): void {
  const { w, h } = PREVIEW_ASPECT[shape];
  const unit = 2 * Math.floor(Math.min(video.videoWidth / w, video.videoHeight / h) / 2);
  canvas.width = unit * w;
  canvas.height = unit * h;
}

/** Fills the canvas with the middle of the camera's picture, mirrored. */
export function drawMirrored(canvas: HTMLCanvasElement, video: HTMLVideoElement): void {
  const { videoWidth, videoHeight } = video;
  const scale = Math.max(canvas.width / videoWidth, canvas.height / videoHeight);
  const context = canvas.getContext('2d', { alpha: false });
  context?.setTransform(-scale, 0, 0, scale, canvas.width / 2, canvas.height / 2);
  context?.drawImage(video, -videoWidth / 2, -videoHeight / 2);
}

/** Records the very canvas that is the preview, with the microphone's sound. */
export function webCamera(canvas: HTMLCanvasElement, microphone: MediaStream): LiveCamera {
  let recorder: MediaRecorder | undefined;

  return {
    record: () =>
      new Promise((resolve, reject) => {
        const picture = canvas.captureStream();
        const extension = MediaRecorder.isTypeSupported('video/mp4') ? 'mp4' : 'webm';
        const type = `video/${extension}`;
        const tracks = [...picture.getTracks(), ...microphone.getAudioTracks()];
        const chunks: Blob[] = [];
        recorder = new MediaRecorder(new MediaStream(tracks), { mimeType: type });
        recorder.ondataavailable = ({ data }) => chunks.push(data);
        recorder.onerror = error => reject(new RecordingError('recordFailed', error));
        recorder.onstop = () => {
          closeStream(picture);
          const clip = new Blob(chunks, { type });
          if (clip.size === 0) reject(new RecordingError('recordFailed'));
          else resolve({ save: async () => download(clip, extension) });
        };
        recorder.start();
      }),

    stop: () => recorder?.stop(),
  };
}

function download(clip: Blob, extension: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(clip);
  link.download = `take-${new Date().toISOString().slice(0, 19).replace(/\D/g, '')}.${extension}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_DOWNLOAD_MS);
}
