import { EXPERT_MODULE_ID } from '../utils/constants';
import { SESSION_LABELS, formatExpertScore } from '../utils/labels';
import { formatCount } from '../utils/numbers';
import { isExpertChallengeOpen } from './achievements';
import { countCompletedModules, findCurrentModule } from './moduleProgress';

const describeModule = (module, { bestQuizPct }, isCurrent) => {
  const detail =
    bestQuizPct > 0
      ? `Best score ${bestQuizPct}%`
      : formatCount(module.termIds.length, 'term');
  return isCurrent ? `Up next · ${detail}` : detail;
};

const buildUnitRows = (unit, moduleProgress, currentModule) => [
  {
    kind: 'unit',
    id: unit.id,
    overline: `Unit ${unit.order}`,
    title: unit.title,
    detail: `${countCompletedModules(unit.modules, moduleProgress)} of ${unit.modules.length}`,
  },
  ...unit.modules.map((module, index) => ({
    kind: 'node',
    id: module.id,
    title: module.title,
    icon: module.icon,
    status: moduleProgress.get(module.id).status,
    detail: describeModule(
      module,
      moduleProgress.get(module.id),
      module === currentModule,
    ),
    isCurrent: module === currentModule,
    side: index % 2 === 0 ? 'left' : 'right',
    hasConnector: index < unit.modules.length - 1,
  })),
];

const buildExpertRows = (learnerData, content, isCurrent) => {
  const isOpen = isExpertChallengeOpen(learnerData, content);
  return [
    {
      kind: 'unit',
      id: EXPERT_MODULE_ID,
      overline: 'The final test',
      title: 'Know the fine print',
      detail: '',
    },
    {
      kind: 'node',
      id: EXPERT_MODULE_ID,
      title: SESSION_LABELS.expert,
      icon: 'crown',
      status: isOpen ? 'available' : 'locked',
      detail: isOpen
        ? formatExpertScore(learnerData.profile.expertBestPct)
        : 'Complete every module first',
      isCurrent,
      side: 'left',
      hasConnector: false,
    },
  ];
};

/** The Path as a flat list of unit headings and nodes. Exactly one node is current. */
export const buildPathRows = (learnerData, content) => {
  const { moduleProgress } = learnerData;
  const currentModule = findCurrentModule(moduleProgress, content);
  return [
    ...content.units.flatMap(unit =>
      buildUnitRows(unit, moduleProgress, currentModule),
    ),
    ...buildExpertRows(learnerData, content, currentModule === undefined),
  ];
};

/** The toast of a locked module; null when no module is locked. */
export const describeLock = ({ moduleProgress }, content) => {
  const currentModule = findCurrentModule(moduleProgress, content);
  return currentModule ? `Complete ${currentModule.title} first` : null;
};
