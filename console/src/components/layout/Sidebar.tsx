import type { Overview } from '@surimono/contracts/staff/orders';
import {
  LayoutDashboard,
  LayoutTemplate,
  MessageCircle,
  Package,
  Shapes,
  Shirt,
  Sparkles,
  TextSearch,
} from 'lucide-react';
import { NavLink } from 'react-router';
import { useLocale } from '../../hooks/useLocale';
import { AccountMenu } from './AccountMenu';
import { Brand } from './Brand';
import classes from './layout.module.css';

const LINK_GROUPS = [
  {
    name: 'operations',
    links: [
      { name: 'overview', path: '/', icon: LayoutDashboard },
      { name: 'orders', path: '/orders', icon: Package },
      { name: 'chat', path: '/chat', icon: MessageCircle },
    ],
  },
  {
    name: 'catalog',
    links: [
      { name: 'templates', path: '/templates', icon: LayoutTemplate },
      { name: 'assets', path: '/materials', icon: Shapes },
      { name: 'effects', path: '/effects', icon: Sparkles },
      { name: 'synonyms', path: '/synonyms', icon: TextSearch },
      { name: 'products', path: '/products', icon: Shirt },
    ],
  },
] as const;

export function Sidebar({ overview }: { overview: Overview | undefined }) {
  const { t } = useLocale();
  const counts: Partial<Record<string, number>> = {
    orders: overview?.paidCount,
    chat: overview?.unansweredChatCount,
  };
  return (
    <nav className={classes.sidebar}>
      <Brand />
      {LINK_GROUPS.map(group => (
        <div key={group.name}>
          <div className={classes.groupLabel}>{t(`common.navigation.${group.name}`)}</div>
          {group.links.map(({ name, path, icon: Icon }) => (
            <NavLink
              key={name}
              to={path}
              title={t(`common.navigation.${name}`)}
              className={classes.link}
            >
              <Icon size={18} />
              <span className={classes.wideOnly}>{t(`common.navigation.${name}`)}</span>
              {Boolean(counts[name]) && <span className={classes.count}>{counts[name]}</span>}
            </NavLink>
          ))}
        </div>
      ))}
      <AccountMenu />
    </nav>
  );
}
