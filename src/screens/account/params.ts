import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type AccountScreenParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: {email: string};
  Onboarding: undefined;
  LoadingMember: undefined;
  Deactivated: undefined;
};

export type AccountScreenProps<Name extends keyof AccountScreenParams> = NativeStackScreenProps<
  AccountScreenParams,
  Name
>;
