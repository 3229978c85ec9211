import { openSignInPrompt, selectUser } from '@spokeway/core/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, NavLink } from 'react-router';

import { Button } from '../components/common/Button';
import { AccountMenu } from './AccountMenu';
import styles from './Header.module.css';
import { PATHS } from './paths';
import { SettingsMenu } from './SettingsMenu';

const SECTIONS = ['discover', 'planner', 'tours', 'places'] as const;

export function Header({ isNavigating, children }: PropsWithChildren<{ isNavigating: boolean }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);

  return (
    <header className={styles.header}>
      {children}
      <Link to={PATHS.planner} className={styles.logo}>
        Spokeway
      </Link>
      <nav className={styles.navigation}>
        {SECTIONS.map(section => (
          <NavLink key={section} to={PATHS[section]} className={styles.link}>
            {t(`common.tabs.${section}`)}
          </NavLink>
        ))}
      </nav>
      <div className={styles.actions}>
        <SettingsMenu />
        {user ? (
          <AccountMenu user={user} />
        ) : (
          <Button variant="tonal" onClick={() => dispatch(openSignInPrompt('default'))}>
            {t('account.signIn')}
          </Button>
        )}
      </div>
      {isNavigating && <div className={styles.progress} />}
    </header>
  );
}
