import config from '../../app.json';

const { privacyPolicyUrl, termsOfUseUrl } = config.expo.extra;

/** The publisher's pages, from `extra` in app.json. One without a web address is left out. */
export const legalLinks = [
  { title: 'Privacy policy', url: privacyPolicyUrl },
  { title: 'Terms of use', url: termsOfUseUrl },
].filter(({ url }) => /^https?:\/\/\S+$/.test(url));
