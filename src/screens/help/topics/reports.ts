import type { Article } from '../types';

export const REPORTS_HELP: Article = {
  title: 'Reports and printing',
  icon: 'print',
  passages: [
    {
      heading: 'The reports',
      text: 'Winners PDF lists the champions and each category, and has an Announcer version that counts down. Team PDFs show each team its own cards, strengths and weaknesses. Those describe what the judges wrote, and the cost of a ruling is stated apart. Print them on one side only, since they are handed out.',
    },
    {
      heading: 'Results to post',
      text: 'In Winners PDF, Top 10 sets how many places are printed, for every list or for each on its own. The sliders icon adds your logo and, if there are any, the prizes. The picture icon shares the top places of any list as a picture for social media.',
    },
    {
      heading: 'Sending a team its report',
      text: 'In Team PDFs, tap the envelope and then a team. An e-mail to its address opens with the PDF attached, for you to send. A browser cannot attach it, so there you save the PDF first. To print only some reports, tap All teams.',
    },
    {
      heading: 'The judges’ report',
      text: 'It shows how each table and judge scored against the field and against their own table, and how often their card was dropped. It names judges, so it is for you alone. Open it from More on Results.',
    },
    {
      heading: 'With divisions',
      text: 'Each division starts a page of the Winners report, with its own champions. A team’s report compares it with its own division. Strengths and charts go by share of the scale, so a category marked out of 100 weighs no more than one out of 5.',
    },
    {
      heading: 'What stays private',
      text: 'A ruling’s reason is printed only on that team’s report. No report shows a turn-in number, and with double-blind numbers the Standings CSV gives team numbers. The All cards CSV names judges and turn-in numbers, so keep it to yourself.',
    },
    {
      heading: 'Provisional and final',
      text: 'Reports say “Provisional” until you tap Finalize on Results. That locks everything but Show tie method in report and the choice of report, until you tap Reopen.',
    },
    {
      heading: 'No printer?',
      text: 'Print needs a printer on the same Wi-Fi. Without one, tap Share to send the PDF by e-mail or to another device. In a browser, choose Save as PDF in the print dialog.',
    },
  ],
};
