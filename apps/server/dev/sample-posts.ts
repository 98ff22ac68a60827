import type { SampleSite } from './sample-site';

// The posts, their authors and the article are made up. The restaurants are in the starter set.

export const SAMPLE_POST_URLS = {
  instagram: 'https://www.instagram.com/p/SampleNewYork/',
  privateInstagram: 'https://www.instagram.com/p/SamplePrivate/',
  tiktok: 'https://www.tiktok.com/@sample.eats/video/7000000000000000001',
  article: 'https://magazine.example/where-to-eat-in-paris',
};

const INSTAGRAM_EMBED = `
  <div class="Caption">
    <a class="CaptionUsername">sample.eats</a><br><br>
    A perfect day of eating in New York 🗽<br><br>
    📍 Levain Bakery: the chocolate chip walnut cookie, still warm<br>
    📍 Via Carota: go at four and order the cacio e pepe<br>
    📍 Lucali: candlelight, one pie and one calzone
  </div>`;

const INSTAGRAM_LOGIN = '<title>Login • Instagram</title><form><input type="password"></form>';

const TIKTOK_ITEM = {
  desc: 'best pasta in london and it costs less than a tenner 🍝 #londonfood',
  author: { uniqueId: 'sample.eats' },
  poi: { name: 'Padella', address: '6 Southwark St, London, UK', category: 'Food and Drink' },
};

const TIKTOK_PAGE = `<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__">${JSON.stringify({
  __DEFAULT_SCOPE__: { 'webapp.video-detail': { itemInfo: { itemStruct: TIKTOK_ITEM } } },
})}</script>`;

const ARTICLE = `
  <article>
    <h1>Where to eat in Paris this spring</h1>
    <h2>1. Septime</h2>
    <p>Book three weeks ahead for a tasting menu that changes with the market.</p>
    <h2>2. Du Pain et des Idées</h2>
    <p>Take the pistachio escargot down to the canal.</p>
    <h2>3. L'As du Fallafel</h2>
    <p>The queue moves quickly, and the aubergine makes the sandwich.</p>
  </article>`;

const PAGES = new Map([
  [`${SAMPLE_POST_URLS.instagram}embed/captioned/`, INSTAGRAM_EMBED],
  [`${SAMPLE_POST_URLS.privateInstagram}embed/captioned/`, INSTAGRAM_LOGIN],
  [SAMPLE_POST_URLS.privateInstagram, INSTAGRAM_LOGIN],
  [SAMPLE_POST_URLS.tiktok, TIKTOK_PAGE],
  [SAMPLE_POST_URLS.article, ARTICLE],
]);

export const samplePosts: SampleSite = {
  samples: [
    {
      description: 'A caption',
      input:
        "Weekend in New York: pastrami at Katz's Delicatessen, a cookie from Levain Bakery and dinner at Via Carota.",
    },
    {
      description: 'A message from a friend',
      input: "When you're in London you have to try Padella, then get coffee at Monmouth Coffee.",
    },
    { description: 'An Instagram post', input: SAMPLE_POST_URLS.instagram },
    { description: 'A TikTok video with a tagged place', input: SAMPLE_POST_URLS.tiktok },
    { description: 'An article', input: SAMPLE_POST_URLS.article },
    { description: 'A private post', input: SAMPLE_POST_URLS.privateInstagram },
  ],

  handleRequest(url) {
    const html = PAGES.get(url.href);
    return html ? new Response(html, { headers: { 'content-type': 'text/html' } }) : undefined;
  },
};
