import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { PlayerStore } from '../../store/playerStore';

/** Keeps the display on while the player is playing and its screen has the focus. */
export function useWakeLock(playerStore: PlayerStore): void {
  const { wakeLock } = useServices();
  const isPlaying = useStore(playerStore, state => state.isPlaying);

  useFocusEffect(
    useCallback(() => {
      if (!isPlaying) {
        return;
      }
      wakeLock.acquire();
      return () => wakeLock.release();
    }, [isPlaying, wakeLock]),
  );
}
