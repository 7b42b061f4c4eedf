import { AppState } from 'react-native';
import type { Api } from '../api/client';
import { deviceTiming } from '../timing';
import type { PushChannel } from './channel';
import { PollingChannel } from './polling';

/** The one place that chooses a channel. */
export const createPushChannel = (api: Api): PushChannel =>
  new PollingChannel({
    api,
    schedule: deviceTiming.schedule,
    isInFront: () => AppState.currentState !== 'background',
  });
