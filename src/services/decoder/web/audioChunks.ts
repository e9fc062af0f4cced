import {
  AudioSampleSink,
  EncodedPacketSink,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';
import type { AudioChunk } from '../resampleAudio';

/** Less than this is a timestamp's jitter or Opus's pre-skip, and no gap. */
const GAP_SECONDS = 0.015;
const INDEX_ONLY = { metadataOnly: true };

/**
 * Decodes a range, chunk by chunk. Chromium closes any gap in the sound, which would bring all that
 * follows too early, so each chunk is checked against the time of the packet that it came from.
 */
export async function* audioChunks(
  track: InputAudioTrack,
  startMs: number,
  endMs: number,
): AsyncGenerator<AudioChunk> {
  const index = new EncodedPacketSink(track);
  let packet: EncodedPacket | null = null;
  let gaps = 0;
  for await (const sample of new AudioSampleSink(track).samples(startMs / 1000, endMs / 1000)) {
    try {
      const { numberOfChannels: channels, sampleRate, timestamp, duration } = sample;
      packet = await (packet
        ? index.getNextPacket(packet, INDEX_ONLY)
        : index.getPacket(timestamp + gaps + duration / 2, INDEX_ONLY));
      const indexed: number = packet?.timestamp ?? timestamp + gaps;
      if (Math.abs(indexed - timestamp - gaps) > GAP_SECONDS) gaps = indexed - timestamp;
      if (1000 * (timestamp + gaps) > endMs) return;
      const samples = new Float32Array(sample.numberOfFrames * channels);
      sample.copyTo(samples, { planeIndex: 0, format: 'f32' });
      yield { samples, channels, sampleRate, startMs: 1000 * (timestamp + gaps) };
    } finally {
      sample.close();
    }
  }
}
