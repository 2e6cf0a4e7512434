import type { Coordinates, StopInput } from '@kilopost/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A stop's id is created before it is entered, so that a double tap saves it once. */
type NewStop = Pick<StopInput, 'id' | 'type'>;

/** The screens inside the Order editor, which share its form. */
export type EditorStackParams = {
  OrderForm: undefined;
  SiteSearch: { legIndex: number; stop: NewStop };
  StopForm: {
    legIndex: number;
    stop: NewStop & Partial<StopInput>;
    /** The result of StopPosition. */
    pickedCoordinates?: Coordinates;
  };
  StopPosition: { coordinates: Coordinates | null; radiusM: number };
};

export type EditorScreenProps<RouteName extends keyof EditorStackParams> = NativeStackScreenProps<
  EditorStackParams,
  RouteName
>;
