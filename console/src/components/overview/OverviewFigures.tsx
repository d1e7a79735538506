import { SimpleGrid, Text } from '@mantine/core';
import type { Overview } from '@surimono/contracts/staff/orders';
import { CalendarClock, CircleAlert, Inbox, MessageCircle } from 'lucide-react';
import { Link } from 'react-router';
import { useLocale } from '../../hooks/useLocale';
import { IconTile } from '../common/IconTile';
import classes from './overview.module.css';

const FIGURES = [
  { name: 'lateCount', icon: CircleAlert, tone: 'danger', path: '/orders' },
  { name: 'dueTodayCount', icon: CalendarClock, tone: 'warning', path: '/orders' },
  { name: 'paidCount', icon: Inbox, tone: 'info', path: '/orders?queue=paid' },
  { name: 'unansweredChatCount', icon: MessageCircle, tone: 'accent', path: '/chat' },
] as const;

export function OverviewFigures({ overview }: { overview: Overview }) {
  const { t } = useLocale();
  return (
    <SimpleGrid cols={{ base: 2, md: 4 }}>
      {FIGURES.map(({ name, icon, tone, path }) => (
        <Link key={name} to={path} className={classes.figure}>
          <div>
            <Text size="sm" c="dimmed">
              {t(`orders.overview.${name}`)}
            </Text>
            <Text fz={30} fw={800} lh={1.4}>
              {overview[name].toLocaleString('en')}
            </Text>
          </div>
          <IconTile icon={icon} tone={overview[name] > 0 ? tone : 'muted'} />
        </Link>
      ))}
    </SimpleGrid>
  );
}
