import type { OrderContent, StopInput } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useFormContext } from 'react-hook-form';
import type { EditorStackParams } from './editor-route-params';
import { upsertStop } from './order-content';

/** Returns a function that puts a stop into the editor's form and returns to that form. */
export function useSaveStop(legIndex: number): (stop: StopInput) => void {
  const navigation = useNavigation<NativeStackNavigationProp<EditorStackParams>>();
  const { getValues, setValue } = useFormContext<OrderContent>();

  return function saveStop(stop) {
    setValue('legs', upsertStop(getValues('legs'), legIndex, stop), { shouldDirty: true });
    navigation.popTo('OrderForm');
  };
}
