import { parseCadUrl } from './cadLinks';

const [documentId, wvmId, elementId] = ['a', 'b', 'c'].map((digit) => digit.repeat(24));
const PATH = `/documents/${documentId}/v/${wvmId}/e/${elementId}`;

test('a pasted link keeps its host and configuration, and drops the rest', () => {
  expect(parseCadUrl(`https://team.onshape.com${PATH}?renderMode=0&configuration=Size%3DBig#top`)).toEqual({
    host: 'team.onshape.com',
    documentId,
    wvmType: 'v',
    wvmId,
    elementId,
    configuration: 'Size=Big',
  });
});

test.each([
  `http://cad.onshape.com${PATH}`,
  `https://cad.onshape.com:8443${PATH}`,
  `https://cad.onshape.com.example${PATH}`,
  `https://cad.onshape.com/documents/${documentId}`,
  'our robot',
])('%s is not a link to a tab', (text) => {
  expect(parseCadUrl(text)).toBeNull();
});
