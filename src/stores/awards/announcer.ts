import type { Contest } from '../../contest/types';
import { announcerReport } from '../../reports/announcer/announcerReport';
import type { Report } from '../../reports/layout/report';
import { reportSetting } from '../reports/reports';
import { ceremonyChoices } from './choices';

export const chosenAnnouncerReport = (contest: Contest, choices = ceremonyChoices(contest.id)): Report =>
  announcerReport(contest, reportSetting(), choices);
