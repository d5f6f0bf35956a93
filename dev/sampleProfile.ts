import type { BirthProfile } from '@sonaluna/domain';

export const SAMPLE_PROFILE: BirthProfile = {
  id: '5f0c1f0e-6c1b-4c56-9a55-0d6a3f1b7e21',
  birthDate: '1990-05-14',
  birthTime: '09:30',
  timeUnknown: false,
  placeName: 'London, England, United Kingdom',
  lat: 51.5085,
  lon: -0.1257,
  tz: 'Europe/London',
  houseSystem: 'placidus',
  termsAcceptedAt: '2027-01-01T00:00:00.000Z',
};
