import type { Portrait } from '@tabimikan/core';
import airlineStaff from '../generated/roles/airline-staff.webp';
import driver from '../generated/roles/driver.webp';
import guide from '../generated/roles/guide.webp';
import hotelStaff from '../generated/roles/hotel-staff.webp';
import localResident from '../generated/roles/local-resident.webp';
import medicalStaff from '../generated/roles/medical-staff.webp';
import officer from '../generated/roles/officer.webp';
import policeOfficer from '../generated/roles/police-officer.webp';
import restaurantStaff from '../generated/roles/restaurant-staff.webp';
import shopStaff from '../generated/roles/shop-staff.webp';
import stationStaff from '../generated/roles/station-staff.webp';
import storeClerk from '../generated/roles/store-clerk.webp';

export const PORTRAIT_IMAGES: Record<Portrait, number> = {
  'airline-staff': airlineStaff,
  driver,
  guide,
  'hotel-staff': hotelStaff,
  'local-resident': localResident,
  'medical-staff': medicalStaff,
  officer,
  'police-officer': policeOfficer,
  'restaurant-staff': restaurantStaff,
  'shop-staff': shopStaff,
  'station-staff': stationStaff,
  'store-clerk': storeClerk,
};
