import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type SignInStepParamList = {
  Email: undefined;
  Code: {email: string};
};

export type SignInStepProps<StepName extends keyof SignInStepParamList> =
  NativeStackScreenProps<SignInStepParamList, StepName>;
