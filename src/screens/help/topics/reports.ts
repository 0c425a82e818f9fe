import type { Article } from '../types';

export const REPORTS_HELP: Article = {
  title: 'Reports and printing',
  icon: 'print',
  passages: [
    {
      heading: 'The reports',
      text: 'Winners PDF lists the champions and each category, and has an Announcer version that counts down. Team PDFs show each team its own cards, strengths and weaknesses. Those describe what the judges wrote, and the cost of a ruling is stated apart.',
    },
    {
      heading: 'Contest kit',
      text: 'In the contest menu, it prints judges’ slips, box labels and a private key to the turn-in numbers. Print these and the team reports on one side only, since they are cut up or handed out.',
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
