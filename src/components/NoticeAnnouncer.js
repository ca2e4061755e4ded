import { useNotices } from '../state/NoticeContext.js';
import { useNoticeAnnouncement } from './Notice.js';

function Announcement({ notice }) {
    useNoticeAnnouncement(notice);
    return null;
}

/** Announces each notice once. Its toast cannot, because it mounts again on every screen. */
export default function NoticeAnnouncer() {
    const notices = useNotices((all) => all);
    return notices.map((notice) => <Announcement key={notice.id} notice={notice} />);
}
