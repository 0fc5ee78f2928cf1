/** Names in daily use that the official lists lack. They are model-labelled. */

/** By city. A street is here only if all of it lies in that city. */
export const NEIGHBOURHOODS: Record<string, string> = {
  Caloocan: 'Bagong Barrio, Tala, Llano',
  'Las Piñas': 'BF International, CAA',
  Makati:
    'Ayala Avenue, Ayala Triangle, Makati Avenue, Paseo de Roxas, Century City, Legazpi, Legaspi',
  Mandaluyong: 'Boni, Shangri-La Plaza',
  Manila: 'Baseco, Gagalangin, España, Recto, Tayuman, Blumentritt, San Andres, Tutuban, Pedro Gil',
  Marikina: 'SSS Village, Provident Village, Riverbanks',
  Muntinlupa: 'Madrigal Business Park, Northgate Cyberzone',
  Parañaque: 'Sucat, Bicutan',
  Pasay: 'Malibay, Maricaban, CCP Complex, Baclaran',
  Pasig: 'Arcovia',
  'Quezon City':
    'Katipunan Avenue, Commonwealth Avenue, Timog Avenue, Maginhawa, Philcoa, Anonas, Galas, Batasan, Balara, Litex, Project 2, Project 3',
  Taguig: 'Acacia Estates, Tipas, Signal, Market Market, AFPOVAI',
};

/** Moved to Taguig in 2023, and still often written with Makati. */
export const FORMERLY_MAKATI = /embo$|^(Pitogo|Rizal|Post Proper.*|Fort Bonifacio|BGC)$/;

/** Other names for towns outside Metro Manila, and the estates and resorts that stand for them. */
export const TOWN_ALIASES: Record<string, string> = {
  'Antipolo City': 'Masinag, Cogeo',
  'Bacoor City': 'Molino',
  'Baliwag City': 'Baliuag',
  'Biñan City': 'Southwoods, Manila Southwoods',
  'Cagayan de Oro City': 'CDO',
  Cainta: 'Valley Golf, Santa Lucia East',
  'Gen. Mariano Alvarez': 'GMA Cavite',
  'General Santos City': 'GenSan',
  'General Trias City': 'GenTri',
  'Mabalacat City': 'Clark',
  Malay: 'Boracay',
  Rodriguez: 'Montalban',
  'San Jose Del Monte City': 'SJDM, CSJDM, Sapang Palay',
  'Santa Rosa City': 'Nuvali',
};

export const namesIn = (list?: string): string[] => list?.split(', ') ?? [];
