import {
  type Active,
  closestCenter,
  DndContext,
  type DragEndEvent,
  KeyboardSensor,
  type Over,
  PointerSensor,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import { restrictToParentElement, restrictToVerticalAxis } from '@dnd-kit/modifiers';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  useSortable,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { mdiClose, mdiDragVertical } from '@mdi/js';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { removeWaypoint, reorderWaypoint } from '@spokeway/core/planner/plannerSlice';
import { useWaypointItems, type WaypointItem } from '@spokeway/core/planner/useWaypointItems';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/common/IconButton';
import { ListRow } from '../components/common/ListRow';
import { WaypointBadge } from './PointBadges';
import type { PlannerState } from './usePlanner';
import styles from './WaypointList.module.css';

const MODIFIERS = [restrictToVerticalAxis, restrictToParentElement];
const KEYBOARD_OPTIONS = { coordinateGetter: sortableKeyboardCoordinates };

/** Reorders by mouse, finger or keyboard. */
export function WaypointList({ planner }: { planner: PlannerState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useWaypointItems();
  const { waypoints } = useAppSelector(selectPlan);
  const sensors = useSensors(useSensor(PointerSensor), useSensor(KeyboardSensor, KEYBOARD_OPTIONS));
  const findIndex = ({ id }: Active | Over) => items.findIndex(item => item.key === id);

  function describePosition({ active, over }: { active: Active; over?: Over | null }) {
    return t('web.planner.reorderPosition', {
      name: items[findIndex(active)]?.name,
      position: findIndex(over ?? active) + 1,
      total: items.length,
    });
  }

  function dropWaypoint({ active, over }: DragEndEvent) {
    dispatch(reorderWaypoint({ from: findIndex(active), to: findIndex(over ?? active) }));
  }

  function showWaypoint({ key, index }: WaypointItem) {
    planner.startActivity({ kind: 'waypoint', waypointKey: key });
    planner.camera.showPosition(waypoints[index]!);
  }

  return (
    <DndContext
      sensors={sensors}
      modifiers={MODIFIERS}
      collisionDetection={closestCenter}
      accessibility={{
        screenReaderInstructions: { draggable: t('web.planner.reorderInstructions') },
        announcements: {
          onDragStart: describePosition,
          onDragOver: describePosition,
          onDragEnd: describePosition,
          onDragCancel: () => t('web.planner.reorderCancelled'),
        },
      }}
      onDragEnd={dropWaypoint}
    >
      <SortableContext items={items.map(item => item.key)} strategy={verticalListSortingStrategy}>
        <ol aria-label={t('web.planner.waypoints')}>
          {items.map(item => (
            <WaypointRow key={item.key} item={item} onShow={() => showWaypoint(item)} />
          ))}
        </ol>
      </SortableContext>
    </DndContext>
  );
}

function WaypointRow({ item, onShow }: { item: WaypointItem; onShow(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attributes, listeners, setNodeRef, transform, transition, isDragging } = useSortable({
    id: item.key,
  });

  return (
    <li
      ref={setNodeRef}
      className={clsx(styles.row, isDragging && styles.dragged, item.isRefused && styles.refused)}
      style={{ transform: CSS.Translate.toString(transform), transition }}
    >
      <IconButton
        icon={mdiDragVertical}
        label={t('web.planner.reorder', { name: item.name })}
        className={styles.handle}
        {...attributes}
        {...listeners}
        // The library's description is untranslated.
        aria-roledescription={undefined}
      />
      <ListRow
        title={item.name}
        subtitle={item.detail}
        leading={<WaypointBadge item={item} />}
        onClick={onShow}
      />
      <IconButton
        icon={mdiClose}
        label={t('planner.waypoint.removeNamed', { name: item.name })}
        onClick={() => dispatch(removeWaypoint(item.index))}
      />
    </li>
  );
}
