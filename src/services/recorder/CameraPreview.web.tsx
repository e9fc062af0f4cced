import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CameraPreviewProps } from './types';
import { closeStream, drawMirrored, fitCanvas, openStream, webCamera } from './webCamera';

interface Feed {
  stream: MediaStream;
  video: HTMLVideoElement;
}

/** The front camera, mirrored, filling its parent. */
export function CameraPreview({ shape, onCamera, onError }: CameraPreviewProps): React.JSX.Element {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const feed = useFeed(onError);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!feed || !canvas) return;
    let request = 0;
    const draw = () => {
      drawMirrored(canvas, feed.video);
      request = feed.video.requestVideoFrameCallback(draw);
    };
    fitCanvas(canvas, feed.video, shape);
    draw();
    onCamera(webCamera(canvas, feed.stream));
    return () => {
      feed.video.cancelVideoFrameCallback(request);
      onCamera(null);
    };
  }, [feed, shape, onCamera]);

  return <canvas ref={canvasRef} style={FILL} />;
}

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** The camera's stream, playing in an element outside the page. Null until it has a picture. */
function useFeed(onError: () => void): Feed | null {
  const [feed, setFeed] = useState<Feed | null>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const opening = openStream();
    opening
      .then(async stream => {
        const video = document.createElement('video');
        Object.assign(video, { srcObject: stream, muted: true, playsInline: true });
        stream.getVideoTracks()[0].onended = () => fail();
        await video.play();
        setFeed({ stream, video });
      })
      .catch(() => isMounted && fail());
    return () => {
      isMounted = false;
      opening.then(closeStream, () => {});
    };
  }, []);

  return feed;
}
