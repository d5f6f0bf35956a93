import type { Town } from './model';

const XINJIANG = 'CN.13';
const PERNAMBUCO = 'BR.30';
const EAST_OF_BRAZILS_COAST = -33;

// Regions that lie wholly in one zone, though GeoNames gives some of their towns a neighbour's.
const REGION_ZONES: Record<string, string> = {
  'AR.04': 'America/Argentina/Catamarca', // Chubut
  'AR.21': 'America/Argentina/Cordoba', // Santa Fe
  'BR.08': 'America/Sao_Paulo', // Espírito Santo
  'BR.15': 'America/Sao_Paulo', // Minas Gerais
  'BR.20': 'America/Fortaleza', // Piauí
  'BR.28': 'America/Maceio', // Sergipe
  'BR.29': 'America/Sao_Paulo', // Goiás
  [PERNAMBUCO]: 'America/Recife',
  'CL.02': 'America/Coyhaique', // Aysén
  'CL.10': 'America/Punta_Arenas', // Magallanes
  'MX.03': 'America/Mazatlan', // Baja California Sur
  'MX.05': 'America/Mexico_City', // Chiapas
  'MX.24': 'America/Mexico_City', // San Luis Potosí
  'MX.27': 'America/Mexico_City', // Tabasco
  'MX.32': 'America/Mexico_City', // Zacatecas
  'RU.40': 'Asia/Yekaterinburg', // Kurgan
  'RU.50': 'Europe/Moscow', // Nenets
  'UA.20': 'Europe/Simferopol', // Sevastopol
};

// Towns that have a zone named after them.
const TOWN_ZONES: Record<string, string> = {
  'RU Khandyga': 'Asia/Khandyga',
  'RU Srednekolymsk': 'Asia/Srednekolymsk',
  'RU Ust-Nera': 'Asia/Ust-Nera',
};

export const correctZone = ({ zone, country, region, lon, names }: Town): string => {
  if (region === PERNAMBUCO && lon > EAST_OF_BRAZILS_COAST) return 'America/Noronha';
  if (country === 'CN' && region !== XINJIANG) return 'Asia/Shanghai';
  return TOWN_ZONES[`${country} ${names.en}`] ?? REGION_ZONES[region] ?? zone;
};
