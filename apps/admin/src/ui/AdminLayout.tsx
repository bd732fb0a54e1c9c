import type { ReactElement } from 'react';
import { AppBar, Layout, useGetIdentity, UserMenu, type LayoutProps } from 'react-admin';

function Header(): ReactElement {
  // The accessible name of the menu button must contain its visible text.
  return <AppBar alwaysOn userMenu={<UserMenu label={useGetIdentity().identity?.fullName} />} />;
}

export function AdminLayout(props: LayoutProps): ReactElement {
  return <Layout {...props} appBar={Header} appBarAlwaysOn />;
}
