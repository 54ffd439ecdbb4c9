import * as v from 'valibot';

import { findLengthError, MAX_NAME_LENGTH } from '../calculation/limits';
import type { StoredFormat } from '../storage/format';

const timestamp = v.pipe(v.string(), v.isoTimestamp());

const projectSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  name: v.string(),
  address: v.string(),
  client: v.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

/** A project does not list its calculations: each holds a `projectId`. */
export type Project = v.InferOutput<typeof projectSchema>;
export type ProjectDetails = Pick<Project, 'name' | 'address' | 'client'>;

export const PROJECT_FORMAT: StoredFormat<Project> = {
  version: 1,
  schema: projectSchema,
  migrations: {},
};

const MAX_ADDRESS_LENGTH = 120;

export function getProjectTitle({ name, address, client }: ProjectDetails): string {
  return name || address || client;
}

/** The address and client, without the one that serves as the title. */
export function listProjectSubtitles({ name, address, client }: ProjectDetails): string[] {
  return [name, address, client].filter((text) => text !== '').slice(1);
}

export function trimProjectDetails({ name, address, client }: ProjectDetails): ProjectDetails {
  return { name: name.trim(), address: address.trim(), client: client.trim() };
}

/** Messages for the user, by field. */
export function findProjectErrors(
  details: ProjectDetails,
): Record<keyof ProjectDetails, string | undefined> {
  const isBlank = getProjectTitle(trimProjectDetails(details)) === '';
  return {
    name: isBlank
      ? 'Enter a name, an address or a client.'
      : findLengthError(details.name, MAX_NAME_LENGTH),
    address: findLengthError(details.address, MAX_ADDRESS_LENGTH),
    client: findLengthError(details.client, MAX_NAME_LENGTH),
  };
}

export function isProjectValid(details: ProjectDetails): boolean {
  return Object.values(findProjectErrors(details)).every((error) => error === undefined);
}
