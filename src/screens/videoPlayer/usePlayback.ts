import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactVideoProps } from 'react-native-video';
import { REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import { useAppSelector } from '../../hooks/useRedux';
import { selectIsOffline } from '../../redux/networkSlice';

type PlayerState = 'buffering' | 'ready' | 'failed';

export type PlaybackStatus = PlayerState | 'offline';

/**
 * The player runs even when NetInfo reports offline, because that is only a hint and buffered
 * video still plays. `attemptKey` changes when the player must be mounted anew.
 */
export function usePlayback(streamUrl: string) {
  const isOffline = useAppSelector(selectIsOffline);
  const [playerState, setPlayerState] = useState<PlayerState>('buffering');
  const [attempt, setAttempt] = useState({ key: 0, startPositionMs: 0 });
  const positionMs = useRef(0);

  const retryPlayback = useCallback(() => {
    setPlayerState('buffering');
    setAttempt(({ key }) => ({ key: key + 1, startPositionMs: positionMs.current }));
  }, []);

  // iOS reports no error for a stream that has stalled.
  useEffect(() => {
    if (playerState !== 'buffering') {
      return undefined;
    }
    const timer = setTimeout(() => setPlayerState('failed'), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [attempt, playerState]);

  const retryIfFailed = useEffectEvent(() => playerState === 'failed' && retryPlayback());
  useEffect(() => {
    if (!isOffline) {
      retryIfFailed();
    }
  }, [isOffline]);

  // A failed player can still report that it has stopped buffering.
  const setBuffering = (isBuffering: boolean) => {
    const nextState = isBuffering ? 'buffering' : 'ready';
    setPlayerState(state => (state === 'failed' ? state : nextState));
  };

  const videoProps: ReactVideoProps = {
    source: { uri: streamUrl, startPosition: attempt.startPositionMs },
    onBuffer: ({ isBuffering }) => setBuffering(isBuffering),
    onReadyForDisplay: () => setBuffering(false),
    onEnd: () => setBuffering(false),
    onError: () => setPlayerState('failed'),
    onProgress: ({ currentTime }) => {
      const currentPositionMs = Math.floor(currentTime * 1000);
      // iOS can report an empty buffer while it goes on playing, which must not time out.
      if (currentPositionMs > positionMs.current) {
        setBuffering(false);
      }
      positionMs.current = currentPositionMs;
    },
  };
  const status: PlaybackStatus = isOffline && playerState !== 'ready' ? 'offline' : playerState;
  const hasFailed = playerState === 'failed';
  return { attemptKey: attempt.key, hasFailed, retryPlayback, status, videoProps };
}
