"""Whether a junction needs an instruction, and which."""

from spokeway.routing.attributes import WayClass
from spokeway.routing.compilation import compile_function
from spokeway.routing.graph import Streets
from spokeway.routing.junctions import BranchArcs, Junction, list_junctions
from spokeway.routing.line import RouteLine
from spokeway.routing.route import ManeuverType

SLIGHT_TURN_ANGLE = 20
TURN_ANGLE = 45
SHARP_TURN_ANGLE = 135
U_TURN_ANGLE = 170
# The route is the obvious continuation if every branch turns by this much more than it does.
OBVIOUS_MARGIN_ANGLE = 20
# Two ways ahead that are closer than this form a fork.
FORK_ANGLE = 55
# A branch that turns further leads back, as the opposite carriageway does.
MAX_ONWARD_ANGLE = 110
# Two maneuvers within this distance are spoken as one prompt.
COMBINED_PROMPT_DISTANCE_M = 25
# A route leaves a waypoint in no known direction, so a turn this close to an end is unreliable.
END_TOLERANCE_M = 5


@compile_function
def list_turns(
    streets: Streets, line: RouteLine, branch_arcs: BranchArcs
) -> list[tuple[ManeuverType, float, int]]:
    """Return each instruction's type, distance and `Streets.edge_name`."""
    turns: list[tuple[ManeuverType, float, int]] = []
    junctions = list_junctions(streets, line, branch_arcs)
    last_turn_m = line.boundaries_m[-1] - END_TOLERANCE_M
    # The index of the last junction without an instruction since the last one with an instruction.
    skipped_index = -1
    for index, junction in enumerate(junctions):
        is_inner = junction.start_m > END_TOLERANCE_M and junction.end_m < last_turn_m
        if not is_inner or junction.touches_roundabout:
            continue
        maneuver_type = classify_junction(junction)
        if maneuver_type is None:
            skipped_index = index
            continue
        if skipped_index >= 0 and has_similar_turn(junctions[skipped_index], junction):
            turns.append(("straight", junctions[skipped_index].start_m, 0))
        skipped_index = -1
        turns.append((maneuver_type, junction.start_m, int(junction.name_after)))
    return turns


@compile_function
def classify_junction(junction: Junction) -> ManeuverType | None:
    """Return None where a rider without instructions would stay on the route."""
    if junction.is_reversal:
        return "uTurn"
    deflection = abs(junction.angle)
    competing = [b for b in junction.branches if abs(b.angle) < deflection + OBVIOUS_MARGIN_ANGLE]
    changes_name = junction.name_after not in (0, junction.name_before)
    if deflection >= TURN_ANGLE:
        return classify_angle(junction.angle) if competing or changes_name else None

    if junction.name_after == junction.name_before != 0:
        # A side street that is no straighter does not compete with the street's own course.
        competing = [
            b for b in competing if b.name in (0, junction.name_before) or abs(b.angle) < deflection
        ]
    forks = [b for b in competing if abs(b.angle - junction.angle) < FORK_ANGLE]
    right_fork_count = len([b for b in forks if b.is_right_of_route])
    if forks and right_fork_count in (0, len(forks)):
        return "keepLeft" if right_fork_count else "keepRight"
    if competing or (changes_name and is_street_continued_by_branch(junction)):
        return classify_angle(junction.angle)
    return None


@compile_function
def is_street_continued_by_branch(junction: Junction) -> bool:
    onward_names = [b.name for b in junction.branches if abs(b.angle) < MAX_ONWARD_ANGLE]
    return junction.name_before != 0 and junction.name_before in onward_names


@compile_function
def has_similar_turn(crossing: Junction, turn: Junction) -> bool:
    """Whether a rider who is told of `turn` could take a road at `crossing` by mistake."""
    if turn.start_m - crossing.start_m > COMBINED_PROMPT_DISTANCE_M or abs(turn.angle) < TURN_ANGLE:
        return False
    roads = [b for b in crossing.branches if b.way_class != WayClass.CYCLEWAY]
    return len([b for b in roads if abs(b.angle - turn.angle) < TURN_ANGLE]) > 0


@compile_function
def classify_angle(angle: float) -> ManeuverType:
    is_right = angle > 0
    if abs(angle) < SLIGHT_TURN_ANGLE:
        return "straight"
    if abs(angle) < TURN_ANGLE:
        return "slightRight" if is_right else "slightLeft"
    if abs(angle) < SHARP_TURN_ANGLE:
        return "right" if is_right else "left"
    if abs(angle) < U_TURN_ANGLE:
        return "sharpRight" if is_right else "sharpLeft"
    return "uTurn"
