import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { IsoDate, LunarReturn } from '@sonaluna/domain';

export const SCREENS = {
  Welcome: 'Welcome',
  FirstBirthDetails: 'FirstBirthDetails',
  BirthDetails: 'BirthDetails',
  Home: 'Home',
  Week: 'Week',
  Dreams: 'Dreams',
  DreamForm: 'DreamForm',
  Interpretation: 'Interpretation',
  Book: 'Book',
  Chart: 'Chart',
  Calendar: 'Calendar',
  ReturnChart: 'ReturnChart',
  Chapter: 'Chapter',
  Library: 'Library',
  SavedBook: 'SavedBook',
  SignIn: 'SignIn',
  VerifyEmail: 'VerifyEmail',
  Paywall: 'Paywall',
  Profile: 'Profile',
  Notes: 'Notes',
  Data: 'Data',
  Legal: 'Legal',
} as const;

export type LegalPage = 'terms' | 'privacy' | 'credits';

export type DateRange = { from: IsoDate; to: IsoDate };

/** The chapter to go on to once signed in, verified and Premium. */
type AccessParams = { chapter?: number };

export type DreamsParamList = {
  [SCREENS.DreamForm]: undefined;
  [SCREENS.Interpretation]: undefined;
};

export type TabsParamList = {
  [SCREENS.Week]: undefined;
  [SCREENS.Dreams]: NavigatorScreenParams<DreamsParamList>;
  [SCREENS.Book]: undefined;
  [SCREENS.Chart]: undefined;
  [SCREENS.Calendar]: undefined;
};

export type AppParamList = {
  [SCREENS.Welcome]: undefined;
  [SCREENS.FirstBirthDetails]: undefined;
  [SCREENS.BirthDetails]: undefined;
  [SCREENS.Home]: NavigatorScreenParams<TabsParamList>;
  [SCREENS.ReturnChart]: { lunarReturn: LunarReturn };
  /** Without `bookId`, a chapter of the book in progress. */
  [SCREENS.Chapter]: { index: number; bookId?: string };
  [SCREENS.Library]: undefined;
  [SCREENS.SavedBook]: { bookId: string };
  [SCREENS.SignIn]: AccessParams;
  [SCREENS.VerifyEmail]: AccessParams;
  [SCREENS.Paywall]: AccessParams;
  [SCREENS.Profile]: undefined;
  /** With a range, only the notes of those dates. */
  [SCREENS.Notes]: { range?: DateRange };
  [SCREENS.Data]: undefined;
  [SCREENS.Legal]: { page: LegalPage };
};

export type RouteProps<Name extends keyof AppParamList> = { route: RouteProp<AppParamList, Name> };
