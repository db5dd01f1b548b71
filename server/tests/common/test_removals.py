from datetime import timedelta
from shutil import rmtree
from unittest.mock import patch

from common.models import PendingRemoval
from common.removals import schedule_removal
from common.storage import save_file
from common.tasks import complete_pending_removals
from tests.support.inspection import list_files


def complete_removals_with_one_failure(clock):
    for directory in ("locked", "unlocked"):
        save_file(f"{directory}/{directory}.jpg", b"photo")
        schedule_removal(directory)
    clock.shift(timedelta(minutes=5))

    def remove_unless_locked(path):
        if path.endswith("/locked"):
            raise PermissionError
        rmtree(path)

    with patch("shutil.rmtree", remove_unless_locked):
        complete_pending_removals()


def test_failed_removal_does_not_block_later_ones(client, clock, media_root):
    complete_removals_with_one_failure(clock)

    assert [path.name for path in list_files(media_root)] == ["locked.jpg"]


def test_failed_removal_stays_pending(client, clock):
    complete_removals_with_one_failure(clock)

    assert PendingRemoval.objects.get().directory == "locked"
