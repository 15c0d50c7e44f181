import type { CSSProperties } from 'react';
import { View } from 'react-native';
import type { OnLoadData, ReactVideoProps } from 'react-native-video';

const OBJECT_FIT_BY_RESIZE_MODE = {
  contain: 'contain',
  cover: 'cover',
  none: 'contain',
  stretch: 'fill',
} as const;

const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

function getLoadData(video: HTMLVideoElement): OnLoadData {
  const { currentTime, duration, videoWidth: width, videoHeight: height } = video;
  return {
    currentTime,
    duration,
    naturalSize: { width, height, orientation: width >= height ? 'landscape' : 'portrait' },
    audioTracks: [],
    textTracks: [],
    videoTracks: [],
  };
}

export const Video = ({ source, resizeMode = 'contain', ...props }: ReactVideoProps) => (
  <View style={props.style} testID={props.testID}>
    <video
      src={typeof source?.uri === 'string' ? source.uri : undefined}
      aria-label={props.accessibilityLabel}
      autoPlay={!props.paused}
      controls={props.controls}
      controlsList="nodownload noremoteplayback"
      loop={props.repeat}
      muted={props.muted}
      playsInline
      style={{ ...VIDEO_STYLE, objectFit: OBJECT_FIT_BY_RESIZE_MODE[resizeMode] }}
      onLoadedMetadata={event => props.onLoad?.(getLoadData(event.currentTarget))}
      onLoadedData={() => props.onReadyForDisplay?.()}
      onWaiting={() => props.onBuffer?.({ isBuffering: true })}
      onCanPlay={() => props.onBuffer?.({ isBuffering: false })}
      onEnded={() => props.onEnd?.()}
      onError={({ currentTarget: { error } }) =>
        props.onError?.({ error: { code: error?.code, localizedDescription: error?.message } })
      }
    />
  </View>
);
