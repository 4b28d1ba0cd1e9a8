import {z} from 'zod';
import {formatUser, userSchema} from './accounts.js';
import {idParamSchema, idSchema, timeSchema} from './shared.js';

const roleSchema = z.enum(['owner', 'member']);

export const classroomParamsSchema = z.object({classroomId: idParamSchema});

export const classroomSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerUid: idSchema,
  inviteCode: z.string().optional().describe('Sent to the owner only'),
  role: roleSchema,
  memberCount: z.number(),
  createdAt: timeSchema,
});

export const memberSchema = userSchema.extend({
  role: roleSchema,
  joinedAt: timeSchema,
});

export function formatClassroom(classroom, viewer) {
  const isOwner = classroom.owner_id === viewer.account_id;
  return {
    id: classroom.id,
    name: classroom.name,
    ownerUid: classroom.owner_id,
    inviteCode: isOwner ? classroom.invite_code : undefined,
    role: isOwner ? 'owner' : 'member',
    memberCount: classroom.member_count,
    createdAt: classroom.created_at.toISOString(),
  };
}

export function formatMember(member) {
  return {
    ...formatUser(member),
    role: member.role,
    joinedAt: member.joined_at.toISOString(),
  };
}
