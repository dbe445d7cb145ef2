import type { Shoot } from '../../features/records/types';

export const ReadinessNotices = (_props: { shoot: Shoot }) => null;
