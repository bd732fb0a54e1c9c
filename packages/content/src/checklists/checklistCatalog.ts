import type { DocumentType } from '@legal-rights/contracts/documents';
import consumerLoan from '../../data/checklists/consumer_loan.json' with { type: 'json' };
import courtSummons from '../../data/checklists/court_summons.json' with { type: 'json' };
import employmentContract from '../../data/checklists/employment_contract.json' with { type: 'json' };
import offenceProtocol from '../../data/checklists/offence_protocol.json' with { type: 'json' };
import other from '../../data/checklists/other.json' with { type: 'json' };
import residentialLease from '../../data/checklists/residential_lease.json' with { type: 'json' };
import searchWarrant from '../../data/checklists/search_warrant.json' with { type: 'json' };
import tccSummons from '../../data/checklists/tcc_summons.json' with { type: 'json' };
import terms from '../../data/checklists/terms.json' with { type: 'json' };
import trafficFine from '../../data/checklists/traffic_fine.json' with { type: 'json' };
import type { Checklist } from './checklist.ts';

/** A test validates the files against the schema. */
export const CHECKLISTS = {
  consumer_loan: consumerLoan,
  court_summons: courtSummons,
  employment_contract: employmentContract,
  offence_protocol: offenceProtocol,
  other,
  residential_lease: residentialLease,
  search_warrant: searchWarrant,
  tcc_summons: tccSummons,
  traffic_fine: trafficFine,
} as Record<DocumentType, Checklist>;

/** Groups of synonyms that a pattern includes as `@name`. */
export const CHECKLIST_TERMS: Partial<Record<string, string>> = terms;
