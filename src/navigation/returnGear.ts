import { StackActions } from '@react-navigation/native';
import type { AddedGear, GearReceiver } from './routes';

/** The action that pops back to `receiver`, where `useAddedGear` gets `addedGear`. */
export const returnGear = (receiver: GearReceiver, addedGear: AddedGear[]) =>
  StackActions.popTo(receiver, { addedGear }, { merge: true });
