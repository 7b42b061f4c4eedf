import { eventually } from '@/server/testing/eventually';
import { fileForm } from '@/server/testing/people';
import { tabUrl } from './assemblies';
import { KEY } from './standIn';

/** The shop's robot, as its admin works on its CAD links. */
export function robotOf({ admin, team, robot }) {
  const linksPath = `/robots/${robot.id}/cad-links`;
  const asForm = (contents, name) =>
    fileForm(name, typeof contents === 'string' ? contents : JSON.stringify(contents));
  const links = async () => (await admin.get(linksPath)).cadLinks;
  const parts = async () => (await admin.get(`/robots/${robot.id}/parts`)).parts;
  const settled = ({ id }) =>
    eventually(async () =>
      (await links()).find((link) => link.id === id && link.lastSyncStatus !== 'running'),
    );

  return {
    id: robot.id,
    linksPath,
    links,
    parts,
    settled,
    part: async (name) => (await parts()).find((part) => part.name === name),
    subsystems: async () => (await admin.get(`/teams/${team.id}/changes`)).subsystems ?? [],
    upload: (contents, name = 'bom.csv', query = '') => admin.post(linksPath + query, asForm(contents, name)),
    replace: (link, contents, name = 'bom.csv', query = '') =>
      admin.post(`/cad-links/${link.id}/sync${query}`, asForm(contents, name)),
    exported: async () => String(await admin.get(`/robots/${robot.id}/parts.csv`)),
    saveKey: (key = KEY) => admin.put(`/teams/${team.id}/cad-key`, key),
    linkTab: async (tab) => settled(await admin.post(linksPath, { url: tabUrl(tab) })),
    sync: async (link, body = {}, query = '') =>
      settled(await admin.post(`/cad-links/${link.id}/sync${query}`, body)),
  };
}
