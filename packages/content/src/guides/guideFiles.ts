import absenceWithoutLeave from '../../data/guides/absence-without-leave.json' with { type: 'json' };
import administrativeDetention from '../../data/guides/administrative-detention.json' with { type: 'json' };
import administrativeProtocol from '../../data/guides/administrative-protocol.json' with { type: 'json' };
import alcoholTest from '../../data/guides/alcohol-test.json' with { type: 'json' };
import assault from '../../data/guides/assault.json' with { type: 'json' };
import borderCrossing from '../../data/guides/border-crossing.json' with { type: 'json' };
import cameraFine from '../../data/guides/camera-fine.json' with { type: 'json' };
import carSearch from '../../data/guides/car-search.json' with { type: 'json' };
import carTowing from '../../data/guides/car-towing.json' with { type: 'json' };
import childSupport from '../../data/guides/child-support.json' with { type: 'json' };
import courtOrder from '../../data/guides/court-order.json' with { type: 'json' };
import crimeReport from '../../data/guides/crime-report.json' with { type: 'json' };
import curfew from '../../data/guides/curfew.json' with { type: 'json' };
import debtCollectors from '../../data/guides/debt-collectors.json' with { type: 'json' };
import defectiveGoods from '../../data/guides/defective-goods.json' with { type: 'json' };
import deferment from '../../data/guides/deferment.json' with { type: 'json' };
import destroyedHousing from '../../data/guides/destroyed-housing.json' with { type: 'json' };
import detention from '../../data/guides/detention.json' with { type: 'json' };
import dismissal from '../../data/guides/dismissal.json' with { type: 'json' };
import divorce from '../../data/guides/divorce.json' with { type: 'json' };
import domesticViolence from '../../data/guides/domestic-violence.json' with { type: 'json' };
import employerReservation from '../../data/guides/employer-reservation.json' with { type: 'json' };
import freeLegalAid from '../../data/guides/free-legal-aid.json' with { type: 'json' };
import frozenAccount from '../../data/guides/frozen-account.json' with { type: 'json' };
import homeSearch from '../../data/guides/home-search.json' with { type: 'json' };
import inheritance from '../../data/guides/inheritance.json' with { type: 'json' };
import insuranceClaim from '../../data/guides/insurance-claim.json' with { type: 'json' };
import interrogation from '../../data/guides/interrogation.json' with { type: 'json' };
import landlordLockout from '../../data/guides/landlord-lockout.json' with { type: 'json' };
import leaseTermination from '../../data/guides/lease-termination.json' with { type: 'json' };
import licenceSeizure from '../../data/guides/licence-seizure.json' with { type: 'json' };
import medicalCommissionAppeal from '../../data/guides/medical-commission-appeal.json' with { type: 'json' };
import militaryDischarge from '../../data/guides/military-discharge.json' with { type: 'json' };
import militaryDocumentCheck from '../../data/guides/military-document-check.json' with { type: 'json' };
import militaryMedicalCommission from '../../data/guides/military-medical-commission.json' with { type: 'json' };
import militaryRegistration from '../../data/guides/military-registration.json' with { type: 'json' };
import missedSummons from '../../data/guides/missed-summons.json' with { type: 'json' };
import officialViolence from '../../data/guides/official-violence.json' with { type: 'json' };
import personalSearch from '../../data/guides/personal-search.json' with { type: 'json' };
import phoneSearch from '../../data/guides/phone-search.json' with { type: 'json' };
import policeDocumentCheck from '../../data/guides/police-document-check.json' with { type: 'json' };
import relativeDetained from '../../data/guides/relative-detained.json' with { type: 'json' };
import rentalDeposit from '../../data/guides/rental-deposit.json' with { type: 'json' };
import resignation from '../../data/guides/resignation.json' with { type: 'json' };
import roadAccident from '../../data/guides/road-accident.json' with { type: 'json' };
import summonsByPost from '../../data/guides/summons-by-post.json' with { type: 'json' };
import summonsInPerson from '../../data/guides/summons-in-person.json' with { type: 'json' };
import takenToTcc from '../../data/guides/taken-to-tcc.json' with { type: 'json' };
import tccFine from '../../data/guides/tcc-fine.json' with { type: 'json' };
import tccWantedStatus from '../../data/guides/tcc-wanted-status.json' with { type: 'json' };
import trafficFine from '../../data/guides/traffic-fine.json' with { type: 'json' };
import trafficStop from '../../data/guides/traffic-stop.json' with { type: 'json' };
import unpaidWages from '../../data/guides/unpaid-wages.json' with { type: 'json' };
import type { Guide } from './guide.ts';

/** In display order. Imports are static so that Metro bundles them. A test validates each file. */
export const GUIDE_FILES = [
  takenToTcc,
  detention,
  summonsInPerson,
  trafficStop,
  homeSearch,
  domesticViolence,
  roadAccident,
  alcoholTest,
  carSearch,
  phoneSearch,
  interrogation,
  relativeDetained,
  officialViolence,
  assault,
  militaryDocumentCheck,
  summonsByPost,
  missedSummons,
  tccFine,
  tccWantedStatus,
  militaryMedicalCommission,
  medicalCommissionAppeal,
  deferment,
  employerReservation,
  militaryRegistration,
  borderCrossing,
  militaryDischarge,
  absenceWithoutLeave,
  cameraFine,
  trafficFine,
  carTowing,
  licenceSeizure,
  insuranceClaim,
  policeDocumentCheck,
  personalSearch,
  administrativeDetention,
  administrativeProtocol,
  curfew,
  crimeReport,
  freeLegalAid,
  dismissal,
  resignation,
  unpaidWages,
  landlordLockout,
  leaseTermination,
  rentalDeposit,
  frozenAccount,
  debtCollectors,
  courtOrder,
  defectiveGoods,
  childSupport,
  divorce,
  inheritance,
  destroyedHousing,
] as readonly Guide[];
