import type {NativeStackScreenProps} from '@react-navigation/native-stack';

interface TeamAtEventParams {
  eventKey: string;
  teamNumber: number;
}

export type RootStackParamList = {
  SignIn: undefined;
  TeamSetup: undefined;
  Events: undefined;
  EventDetail: {eventKey: string};
  TeamProfile: TeamAtEventParams;
  /** `cardId` resumes that draft or edits that card; without it the card is new. */
  CardEditor: TeamAtEventParams & {cardId?: string};
  CardDetail: {cardId: string};
  RobotEditor: {season: number; teamNumber: number};
  PhotoCapture: TeamAtEventParams & {season: number};
  PhotoViewer: {photoId: string};
  SyncStatus: undefined;
  Profile: undefined;
  TeamSettings: undefined;
  FieldBuilder: undefined;
  /** Without `fieldId` the field is new. */
  FieldEditor: {fieldId?: string};
  TemplatePreview: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;
