import BadgeIcon from '@mui/icons-material/BadgeOutlined';
import FlagIcon from '@mui/icons-material/FlagOutlined';
import HistoryIcon from '@mui/icons-material/HistoryOutlined';
import BookIcon from '@mui/icons-material/MenuBookOutlined';
import type { ReactElement } from 'react';
import { Admin, Resource } from 'react-admin';
import { dataProvider } from './api/dataProvider.ts';
import { AuditList } from './features/audit/AuditList.tsx';
import { LawyerCreate, LawyerEdit } from './features/lawyers/lawyerEditors.tsx';
import { LawyerList } from './features/lawyers/LawyerList.tsx';
import { LegislationPage } from './features/legislation/LegislationPage.tsx';
import { ReportList } from './features/reports/ReportList.tsx';
import { ReportPage } from './features/reports/ReportPage.tsx';
import { authProvider } from './features/session/authProvider.ts';
import { SignInPage } from './features/session/SignInPage.tsx';
import { StatisticsPage } from './features/statistics/StatisticsPage.tsx';
import { i18nProvider } from './i18n/i18nProvider.ts';
import { AdminLayout } from './ui/AdminLayout.tsx';
import { DARK_THEME, LIGHT_THEME } from './ui/theme.ts';

export function App(): ReactElement {
  return (
    <Admin
      requireAuth
      disableTelemetry
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      lightTheme={LIGHT_THEME}
      darkTheme={DARK_THEME}
      layout={AdminLayout}
      loginPage={SignInPage}
      dashboard={StatisticsPage}
    >
      <Resource
        name="lawyers"
        icon={BadgeIcon}
        recordRepresentation="fullName"
        list={LawyerList}
        create={LawyerCreate}
        edit={LawyerEdit}
      />
      <Resource name="reports" icon={FlagIcon} list={ReportList} edit={ReportPage} />
      <Resource name="legislation" icon={BookIcon} list={LegislationPage} />
      <Resource name="audit" icon={HistoryIcon} list={AuditList} />
    </Admin>
  );
}
