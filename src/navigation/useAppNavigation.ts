import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {hasModule} from '../../domain/access/permissions';
import {
  getRecordDefinition,
  type CollectionName,
  type RecordLink,
} from '../../domain/registry/records';
import {useCaller} from '../store/MemberContext';
import {RECORD_SCREENS} from './destinations';
import type {ScreenParams} from './types';

export type AppNavigation = NativeStackNavigationProp<ScreenParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function openRecord(navigation: AppNavigation, {collection, id}: RecordLink): void {
  const screen = RECORD_SCREENS[collection];
  if (screen) {
    navigation.push(screen, {id});
  }
}

/** Returns a factory of `onPress` handlers. A handler is undefined when the role has no module for the record. */
export function useRecordOpener(): (
  collection: CollectionName,
  id: string | null | undefined,
) => (() => void) | undefined {
  const navigation = useAppNavigation();
  const {role} = useCaller();
  return (collection, id) =>
    id && hasModule(role, ...getRecordDefinition(collection).modules)
      ? () => openRecord(navigation, {collection, id})
      : undefined;
}
